/** The titles of the Care Certificate's 2025 standards, by Skills for Care, Skills for Health and NHS England. */
const TITLES = [
  'Understand your role',
  'Your personal development',
  'Duty of care',
  'Equality, diversity, inclusion and human rights',
  'Work in a person-centred way',
  'Communication',
  'Privacy and dignity',
  'Fluids and nutrition',
  'Awareness of mental health and dementia',
  'Safeguarding adults',
  'Safeguarding children',
  'Basic life support',
  'Health and safety',
  'Handling information',
  'Infection prevention and control',
  'Awareness of learning disability and autism',
];

export const CARE_STANDARDS = TITLES.map((_, place) => place + 1);

export const standardName = (standard: number) => `${standard}. ${TITLES[standard - 1]}`;

export const ONLY_AN_EMPLOYER = 'Only an employer can award the Care Certificate.';
