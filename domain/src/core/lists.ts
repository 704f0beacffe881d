/** The list without the item if it was there, and with it at the end if it was not. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** In order. Only the last can be shorter than `size`. */
export function chunked<T>(items: readonly T[], size: number): T[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, place) => items.slice(place * size, (place + 1) * size));
}
