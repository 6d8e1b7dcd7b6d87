import {readFileSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE = readFileSync(join(__dirname, 'icon.svg'), 'utf8');

function part(pattern: RegExp): string {
  const found = SOURCE.match(pattern)?.[1];
  if (!found) {
    throw new Error(`icon.svg has nothing that matches ${pattern}`);
  }
  return found;
}

const DRAWING = part(/-->\n([^]*)<\/svg>/);
const MARK = part(/id="mark".* d="(.*?)"/);
const INK = part(/id="mark" fill="(.*?)"/);
const SKY_TOP = part(/offset="0" stop-color="(.*?)"/);
const SKY_BOTTOM = part(/offset="1" stop-color="(.*?)"/);

export const CORNERS = {square: 0, rounded: 16, round: 36} as const;

/** The part of the drawing that a launcher shows. */
export const iconSvg = (corner: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
<clipPath id="shape"><rect x="18" y="18" width="72" height="72" rx="${corner}"/></clipPath>
<g clip-path="url(#shape)">
${DRAWING}</g>
</svg>
`;

const vector = (dp: number, units: number, body: string): string =>
  `<!-- Made by scripts/icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${units}"
    android:viewportHeight="${units}">
    ${body}
</vector>
`;

const markPath = (colour: string): string =>
  `<path android:fillColor="${colour}" android:pathData="${MARK}" />`;

export const ANDROID_DRAWABLES = {
  ic_launcher_foreground: vector(108, 108, markPath(INK)),
  ic_launcher_background: vector(
    108,
    108,
    `<path xmlns:aapt="http://schemas.android.com/aapt" android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear"
                android:startX="0" android:startY="18" android:startColor="${SKY_TOP}"
                android:endX="0" android:endY="90" android:endColor="${SKY_BOTTOM}" />
        </aapt:attr>
    </path>`,
  ),
  // The status bar keeps only the shape, so the mark is white and fills the frame.
  ic_notification: vector(
    24,
    58,
    `<group android:translateX="-25" android:translateY="-24">
        ${markPath('#FFFFFF')}
    </group>`,
  ),
};
