import { KNOWLEDGE_OF } from '@stepwell/domain/catalogue/searchEntry';

/** One common noun, such as "hair", is a topic and does not read as a skill. A name, such as "Python", does. */
export function topicAsSkill(label: string): string {
  return /^[\p{Ll}/-]+$/u.test(label) ? KNOWLEDGE_OF + label : label;
}
