import { Align, Edge, type Node } from 'yoga-layout/load';

import { applyStyle } from './applyStyle';

/** Text, text fields and drawings, whose content Yoga measures as a whole. */
const LEAF_SELECTOR = '[dir], input, textarea, img, svg';

export interface LayoutTree {
  element: HTMLElement;
  node: Node;
  children: LayoutTree[];
}

/** Measures a copy of `element`, without its padding. `maxWidth` is NaN if there is no limit. */
function measureContent(element: HTMLElement, maxWidth: number) {
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.cssText += `position: fixed; inset: auto; padding: 0; border: 0; transform: none;
    min-width: 0; min-height: 0; width: max-content; height: auto;
    max-width: ${Number.isNaN(maxWidth) ? 'none' : `${maxWidth + 0.02}px`}`;
  const { width, height } = document.body.appendChild(copy).getBoundingClientRect();
  copy.remove();
  return { width, height };
}

function listChildBoxes(element: Element): HTMLElement[] {
  return [...element.children].flatMap((child) => {
    const { display } = getComputedStyle(child);
    if (display === 'contents') return listChildBoxes(child);
    return display !== 'none' ? [child as HTMLElement] : [];
  });
}

/** The JavaScript build of Yoga cannot be given a text's baseline, so the browser's offset is used. */
function alignToBaseline({ node, children }: LayoutTree): void {
  node.setAlignItems(Align.FlexStart);
  for (const { element, node: childNode } of children) {
    const lineTops = children
      .map((sibling) => sibling.element)
      .filter(({ offsetTop, offsetHeight }) => offsetTop + offsetHeight > element.offsetTop)
      .map(({ offsetTop }) => offsetTop);
    childNode.setMargin(Edge.Top, element.offsetTop - Math.min(...lineTops));
  }
}

export function createLayoutTree(element: HTMLElement, createNode: () => Node): LayoutTree {
  const node = createNode();
  applyStyle(node, element);
  if (element.matches(LEAF_SELECTOR)) {
    node.setMeasureFunc((maxWidth) => measureContent(element, maxWidth));
    return { element, node, children: [] };
  }

  // A phone's switch is one native view.
  const childElements = element.matches(':has(> input[role=switch])')
    ? []
    : listChildBoxes(element);
  const children = childElements.map((child) => createLayoutTree(child, createNode));
  children.forEach((child, index) => node.insertChild(child.node, index));
  const tree = { element, node, children };
  if (node.getAlignItems() === Align.Baseline) alignToBaseline(tree);
  return tree;
}
