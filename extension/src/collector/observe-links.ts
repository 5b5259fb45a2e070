import { findLinks, type FoundLink } from './find-links';

const LINK_ATTRIBUTE = /^(?:href|src|value|data-.*)$/;

/**
 * Reports the document's links now, and those of every later change. A change is scanned at once,
 * because a virtualised list soon removes or reuses the row. Returns a function that stops it.
 */
export function observeLinks(
  platformDomains: string[],
  onLinks: (links: FoundLink[]) => void,
): () => void {
  const observer = new MutationObserver((mutations) => {
    const changedNodes = new Set(mutations.flatMap(getChangedNodes));
    onLinks([...changedNodes].flatMap(scanNode));
  });

  function observeRoot(root: Node) {
    observer.observe(root, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  }

  function scanNode(node: Node): FoundLink[] {
    const { links, shadowRoots } = findLinks(node, platformDomains);
    shadowRoots.forEach(observeRoot);
    return links;
  }

  observeRoot(document);
  onLinks(scanNode(document));
  return () => observer.disconnect();
}

function getChangedNodes(mutation: MutationRecord): Node[] {
  if (mutation.type === 'childList') return Array.from(mutation.addedNodes);
  if (mutation.attributeName !== null && !LINK_ATTRIBUTE.test(mutation.attributeName)) return [];
  return [mutation.target];
}
