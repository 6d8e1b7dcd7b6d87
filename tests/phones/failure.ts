import {readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {fromRoot} from '../../scripts/bundles/paths';
import {textIn, viewsIn} from './fabric/front';
import type {Phone} from './Phone';

const MOST_LETTERS = 1500;

/** Turns places in the bundle into places in the source. */
function inSource(text: string, bundle: string): string {
  if (!text.includes(bundle)) {
    return text;
  }
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  return text
    .replaceAll(bundle, 'bundle')
    .replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
      const origin = map.findOrigin(Number(line), Number(column));
      return 'fileName' in origin
        ? `${fromRoot(origin.fileName)}:${origin.lineNumber}`
        : place;
    });
}

/** The faults, and what helps to explain them. */
export function describeFailure(phone: Phone, bundle: string): string {
  const lines = [inSource([...new Set(phone.faults)].join('\n'), bundle)];
  const surface = phone.app?.surface;
  if (surface) {
    const ids = viewsIn(surface).flatMap(({props}) => props.testID ?? []);
    const words = textIn(surface).replaceAll('\n', ' | ');
    lines.push(
      `In front: ${words.slice(0, MOST_LETTERS)}`,
      `Test ids: ${[...new Set(ids)].join(', ')}`,
    );
  }
  const lacking = [...phone.native.lacking].filter(
    name => !/FeatureFlags|Performance/.test(name),
  );
  if (lacking.length > 0) {
    lines.push(`Asked for, and in no stand-in: ${lacking.join(', ')}`);
  }
  return lines.join('\n').replace(/^/gm, '       ');
}
