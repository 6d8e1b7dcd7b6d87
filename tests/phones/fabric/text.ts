import type {Pair, ShadowNode} from './View';

export const INPUTS = [
  'AndroidTextInput',
  'RCTSinglelineTextInputView',
  'RCTMultilineTextInputView',
];
export const TEXTS = ['RCTText', 'RCTSelectableText'];

// No font is read, so every letter is given the same share of the font's size.
const LETTER_WIDTH = 0.55;

export const wordsOf = ({props, children}: ShadowNode): string =>
  props.text ?? children.map(wordsOf).join('');

/** A guess at the space that a text or a field takes. */
export function textSize(node: ShadowNode, mostWidth: number): Pair {
  const {fontSize, lineHeight, numberOfLines} = node.props;
  const widths = wordsOf(node)
    .split('\n')
    .map(line => Math.ceil(line.length * (fontSize ?? 14) * LETTER_WIDTH));
  const room = Math.max(1, mostWidth);
  const lines = widths.reduce(
    (all, width) => all + Math.max(1, Math.ceil(width / room)),
    0,
  );
  return [
    Math.min(room, Math.max(...widths)),
    Math.min(lines, numberOfLines || Infinity) *
      Math.ceil(lineHeight ?? (fontSize ?? 14) * 1.2),
  ];
}
