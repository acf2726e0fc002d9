import { showToast } from './toastStore';

const MAX_LISTED_COUNT = 4;
const MAX_PARAM_LENGTH = 60;

function quoteParam(param: string): string {
  const characters = Array.from(param);
  const ellipsis = characters.length > MAX_PARAM_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_PARAM_LENGTH).join('')}${ellipsis}”`;
}

/** Names the parts of a link that were not applied, each as the link wrote it: "basis=wet". */
export function showLinkNotice(ignoredParams: readonly string[]): void {
  if (ignoredParams.length === 0) return;
  const listedText = ignoredParams.slice(0, MAX_LISTED_COUNT).map(quoteParam).join(', ');
  const unlistedCount = ignoredParams.length - MAX_LISTED_COUNT;
  const unlistedText = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  showToast(`Not applied from this link: ${listedText}${unlistedText}.`);
}
