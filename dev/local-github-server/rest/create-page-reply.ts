import { createJsonReply, type Reply } from '../http/reply';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The page of `items` that the `page` and `per_page` parameters of `url` select. */
export function createPageReply<Item>(
  url: URL,
  items: Item[],
  describeItem: (item: Item) => object,
): Reply {
  const readCount = (name: string): number => Math.max(Number(url.searchParams.get(name)), 0);
  const pageSize = Math.min(readCount('per_page') || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
  const pageNumber = readCount('page') || 1;
  const pageCount = Math.ceil(items.length / pageSize);

  const linkedPages = {
    ...(pageNumber > 1 && { prev: pageNumber - 1, first: 1 }),
    ...(pageNumber < pageCount && { next: pageNumber + 1, last: pageCount }),
  };
  const links = Object.entries(linkedPages).map(([relation, linkedPageNumber]) => {
    const linkedUrl = new URL(url);
    linkedUrl.searchParams.set('page', String(linkedPageNumber));
    return `<${linkedUrl.href}>; rel="${relation}"`;
  });

  const pageItems = items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
  const headers = links.length > 0 ? { link: links.join(', ') } : undefined;
  return createJsonReply(200, pageItems.map(describeItem), headers);
}
