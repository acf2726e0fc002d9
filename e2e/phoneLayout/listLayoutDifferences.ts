import { Errata, loadYoga } from 'yoga-layout/load';

import { createLayoutTree, type LayoutTree } from './createLayoutTree';

/** The two engines divide a row's spare width differently among children with a `minWidth`. */
const TOLERANCES_PX = { left: 20, width: 20, top: 2, height: 2 };
/** Yoga has 32-bit floats, and a list can be millions of pixels high. */
const RELATIVE_TOLERANCE = 1e-4;
/** On a phone, text does not shrink unless its style says so, and Paper's chip is a column. */
const PHONE_DEFAULT_STYLES = `
  * { flex-shrink: 0 }
  [data-testid='chip-container'] { flex-direction: column }`;

function describeDifferences({ element, node }: LayoutTree, parent: HTMLElement): string[] {
  if (getComputedStyle(element).position === 'sticky') return [];
  const yogaBox = node.getComputedLayout();
  const browserBox = {
    left: element.offsetLeft + parent.clientLeft,
    top: element.offsetTop + parent.clientTop,
    width: element.offsetWidth,
    height: element.offsetHeight,
  };
  return Object.entries(browserBox)
    .filter(
      ([key, expected]) =>
        Math.abs(yogaBox[key] - expected) > TOLERANCES_PX[key] + RELATIVE_TOLERANCE * expected
    )
    .map(([key, expected]) => `${key} ${Math.round(yogaBox[key])}, expected ${expected}`);
}

function listSubtreeDifferences(tree: LayoutTree): string[] {
  return tree.children.flatMap((child) => {
    const differences = describeDifferences(child, tree.element);
    const name = (child.element.ariaLabel ?? child.element.textContent).slice(0, 40);
    const ownLines = differences.length > 0 ? [`"${name}": ${differences.join('; ')}`] : [];
    return [...ownLines, ...listSubtreeDifferences(child)];
  });
}

/** Lays out the page's views with Yoga, and lists those that the browser lays out differently. */
export async function listLayoutDifferences(): Promise<string[]> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PHONE_DEFAULT_STYLES);
  document.adoptedStyleSheets = [styleSheet];
  const tree = createLayoutTree(document.getElementById('root')!, () => yoga.Node.create(config));
  document.adoptedStyleSheets = [];

  tree.node.calculateLayout(innerWidth, innerHeight);
  return listSubtreeDifferences(tree);
}
