function leavesOf(value, path = '', leaves = new Map()) {
  if (typeof value !== 'object' && value !== undefined) leaves.set(path, value);
  else
    for (const [key, inner] of Object.entries(value ?? {}))
      if (key !== 'v') leavesOf(inner, `${path}/${key}`, leaves);
  return leaves;
}

/** The paths of the stored values that opening dropped or changed. A value may move, but only to a new place. */
export function lostFrom(stored, opened) {
  const [before, after] = [leavesOf(stored), leavesOf(opened)];
  const inNewPlaces = [...after].filter(([path]) => !before.has(path)).map(([, value]) => value);
  return [...before].flatMap(([path, value]) => {
    if (after.get(path) === value) return [];
    const place = inNewPlaces.indexOf(value);
    if (place < 0) return path;
    inNewPlaces.splice(place, 1);
    return [];
  });
}
