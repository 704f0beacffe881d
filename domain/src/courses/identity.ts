export const VERSION_LENGTH = 10;
const VERSION = new RegExp(`-[0-9a-f]{${VERSION_LENGTH}}$`);

/** What all versions of a course share: a built-in course's folder name. Any other course has one version. */
export const courseIdentity = (courseId: string) => courseId.replace(VERSION, '');

export const isSameCourse = (oneId: string, otherId: string) =>
  courseIdentity(oneId) === courseIdentity(otherId);

/** A part's id in every version. The placement set goes by its course's id. */
export const sharedPartId = ({ kind, id }: { kind: string; id: string }) =>
  kind === 'placement' ? courseIdentity(id) : id;
