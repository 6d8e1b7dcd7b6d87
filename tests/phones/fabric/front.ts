// What a user can see, or scroll to: no hidden tab, no covered page, nothing under a modal.
import type {Surface} from './Surface';
import {TEXTS, wordsOf} from './text';
import type {View} from './View';

/** A test id, some words, or the view with that id which has those words in it. */
export type Target = string | RegExp | [id: string, words: RegExp];

export const isDrawn = (surface: Surface, view: View): boolean =>
  !view.isModal && view.props.display !== 'none' && !surface.stacks.hides(view);

export const isInFront = (surface: Surface, view: View | null): boolean =>
  view === surface.front ||
  (view !== null && isDrawn(surface, view) && isInFront(surface, view.parent));

export function viewsIn(surface: Surface, outer = surface.front): View[] {
  const views: View[] = [];
  (function visit(view: View) {
    views.push(view);
    view.children.filter(child => isDrawn(surface, child)).forEach(visit);
  })(outer);
  return views;
}

const ownText = (surface: Surface, view: View): string =>
  TEXTS.includes(view.type)
    ? wordsOf(view.box!.node)
    : (surface.inputs.textOf(view) ?? '');

/** A line for each text and field. */
export const textIn = (surface: Surface, outer = surface.front): string =>
  viewsIn(surface, outer)
    .map(view => ownText(surface, view))
    .filter(Boolean)
    .join('\n');

export const findAll = (surface: Surface, target: Target): View[] =>
  viewsIn(surface).filter(view => {
    if (typeof target === 'string') {
      return view.props.testID === target;
    }
    return Array.isArray(target)
      ? view.props.testID === target[0] && target[1].test(textIn(surface, view))
      : target.test(ownText(surface, view));
  });
