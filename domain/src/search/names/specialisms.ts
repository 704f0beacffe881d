/** A T level is named after a whole field, and learners ask for it by the specialism that they would choose. */
const SPECIALISMS: [field: RegExp, specialisms: string][] = [
  [/\bhealth$/i, 'adult nursing, midwifery, mental health, therapy, dental nursing'],
  [/healthcare science/i, 'optical care, pharmacy'],
  [/building services/i, 'electrical, plumbing, heating, gas, ventilation, refrigeration'],
  [/onsite construction/i, 'bricklaying, carpentry, joinery, plastering, painting, decorating'],
  [/surveying and planning/i, 'civil engineering'],
  [/digital support/i, 'cyber security, network cabling, infrastructure'],
  [/agriculture/i, 'crops, livestock, floristry, horticulture, trees, woodland'],
  [/animal care/i, 'equine'],
  [/craft and design/i, 'ceramics, furniture, jewellery, textiles, fashion'],
];

export const specialismsOf = (title: string) => SPECIALISMS.find(([field]) => field.test(title))?.[1] ?? '';
