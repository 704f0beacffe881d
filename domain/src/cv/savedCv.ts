import { z } from 'zod';
import { formatVersion, idSchema } from '../core/fields';

export const CV_PATH = 'profile/cv';
export const MOST_CV_ENTRIES = 30;

const words = (longest: number) => z.string().trim().max(longest, `Use up to ${longest} characters.`);

const aboutSchema = z.object({
  name: words(60),
  email: words(254),
  phone: words(30),
  town: words(60),
  profile: words(600),
});
export type CvAbout = z.infer<typeof aboutSchema>;
const about = aboutSchema.shape;

export const cvAboutFormSchema = aboutSchema.extend({
  name: about.name.min(1, 'Enter your name.'),
  email: about.email.refine(
    (email) => !email || z.email().safeParse(email).success,
    'Enter an email address like sam@example.com.',
  ),
  phone: about.phone.regex(/^([\d +()-]{7,})?$/, 'Enter a phone number like 07700 900123.'),
});

export const cvEntryFormSchema = z.object({
  title: words(160).min(1, 'Say what it was.'),
  place: words(100),
  dates: words(40),
  /** One point a line. */
  details: words(800),
});
export type CvEntryWords = z.infer<typeof cvEntryFormSchema>;

export const cvEntryKindSchema = z.enum(['work', 'education']);
export type CvEntryKind = z.infer<typeof cvEntryKindSchema>;

const entrySchema = cvEntryFormSchema.extend({ kind: cvEntryKindSchema });
export type CvEntry = z.infer<typeof entrySchema>;

/** Only what the learner typed and chose. Maps, so that two devices' changes merge. */
export const savedCvSchema = z.object({
  v: formatVersion(1),
  name: about.name.default(''),
  email: about.email.default(''),
  phone: about.phone.default(''),
  town: about.town.default(''),
  profile: about.profile.default(''),
  /** Null is a removed entry. Rules cannot check each, so a bad one reads as removed. */
  entries: z.record(idSchema, entrySchema.nullable().catch(null)).default({}),
  hidden: z.record(idSchema, z.boolean()).default({}),
});
export type SavedCv = z.infer<typeof savedCvSchema>;

export const NO_CV: SavedCv = savedCvSchema.parse({ v: 1 });
