/** What three of the sample kitchen's staff wrote, with one text for each prompt of the assessment. */
export interface SampleWork {
  assessmentId: string;
  texts: string[];
}

export const CLEAN_START: SampleWork = {
  assessmentId: 'food-safety-clean-start',
  texts: [
    'I washed it with hot soapy water first, because grease stops the sanitiser working. Then I sprayed it and left it for the full 30 seconds on the label.',
    'Warm water and soap for 20 seconds, then a paper towel. I would wash again after raw meat, the bins, the toilet or my break.',
    'So the raw chicken never touches the board that I use for salad. Salad is not cooked, so nothing would kill the bacteria.',
    'Waiting for the contact time. I normally wipe straight away. Next time I will spray it and get my boards out while I wait.',
  ],
};

export const HAZARD_SURVEY: SampleWork = {
  assessmentId: 'food-safety-hazard-survey',
  texts: [
    'Raw chicken above the desserts (microbial). Degreaser next to the oil (chemical). A cracked plastic tub (physical). Sesame seeds with no lid (allergen).',
    'The chicken. It could drip on the desserts, and they are not cooked again, so someone could get food poisoning.',
    'I moved the chicken to the bottom shelf in a tub with a lid. Now it cannot drip on anything.',
    'Sort it out myself.',
  ],
};

export const SANDWICH_SHOP: SampleWork = {
  assessmentId: 'food-safety-sandwich-shop',
  texts: [
    'I would throw away the egg mayonnaise, because bacteria multiply in warm food even if it smells fine. The cheese goes in the bin too, as there could be tiny bits of glass left. I would tell Pete we are all responsible, and then go and get the boss.',
  ],
};

export const DISPUTE = 'By “the boss” I meant Sandra. I think that should count as telling the manager.';
