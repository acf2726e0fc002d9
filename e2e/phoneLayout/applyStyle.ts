import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };

/** Finds the member of a Yoga enum for a CSS keyword, such as `FlexStart` for `flex-start`. */
function findEnumValue(yogaEnum: object, keyword: string) {
  const name = keyword.replace('-', '');
  return Object.entries(yogaEnum).find(([key]) => key.toLowerCase() === name)?.[1];
}

/** Copies the layout properties of `element` to `node`. */
export function applyStyle(node: Node, element: Element): void {
  // Unlike getComputedStyle, this keeps percentages and `auto`.
  const styleMap = element.computedStyleMap();
  const readText = (property: string) => String(styleMap.get(property));

  function readLength(property: string) {
    const text = readText(property);
    if (text.endsWith('%')) return text as `${number}%`;
    return text.endsWith('px') ? parseFloat(text) : undefined;
  }

  node.setFlexDirection(findEnumValue(FlexDirection, readText('flex-direction')));
  node.setFlexWrap(findEnumValue(Wrap, readText('flex-wrap')));
  node.setJustifyContent(findEnumValue(Justify, readText('justify-content')) ?? Justify.FlexStart);
  node.setAlignContent(findEnumValue(Align, readText('align-content')) ?? Align.FlexStart);
  node.setAlignItems(findEnumValue(Align, readText('align-items')) ?? Align.Stretch);
  node.setAlignSelf(findEnumValue(Align, readText('align-self')) ?? Align.Auto);
  node.setGap(Gutter.Row, readLength('row-gap'));
  node.setGap(Gutter.Column, readLength('column-gap'));

  // A basis of 0% comes from the `flex` shorthand.
  if (readText('flex-basis') === '0%') {
    node.setFlex(Number(readText('flex-grow')));
  } else {
    node.setFlexGrow(Number(readText('flex-grow')));
    node.setFlexShrink(Number(readText('flex-shrink')));
    node.setFlexBasis(readLength('flex-basis') ?? 'auto');
  }

  node.setWidth(readLength('width') ?? 'auto');
  node.setHeight(readLength('height') ?? 'auto');
  // react-native-web sets a minimum of 0, where React Native sets none.
  node.setMinWidth(readLength('min-width') || undefined);
  node.setMinHeight(readLength('min-height') || undefined);
  node.setMaxWidth(readLength('max-width'));
  node.setMaxHeight(readLength('max-height'));

  if (readText('position') === 'absolute') node.setPositionType(PositionType.Absolute);
  if (/auto|scroll/.test(readText('overflow'))) node.setOverflow(Overflow.Scroll);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, readLength(side));
    node.setMargin(edge, readLength(`margin-${side}`) ?? 'auto');
    node.setBorder(edge, parseFloat(getComputedStyle(element)[`border-${side}-width`]));
    node.setPadding(edge, readLength(`padding-${side}`));
  }
}
