import type { INTERESTS } from '../careers/vocabulary';

export type Interest = (typeof INTERESTS)[number];

const card = (interest: Interest, words: string, liked: string, skills: string) => ({
  interest,
  /** Follows "Would you like to". */
  words,
  /** Follows "You liked". */
  liked,
  /** A job involves the activity if it needs one of these shared skills. */
  skills: skills.split(' '),
});

/** Four for each interest, in the order in which they are shown. */
// prettier-ignore
export const ACTIVITIES = {
  tools: card('making', 'Build something with tools', 'using tools', 'hand-tools power-tools cut-timber mix-materials shape-metal fit-pipework assemble weld machine-parts'),
  care: card('helping', 'Look after someone who is ill', 'looking after people', 'personal-care move-people vital-signs wound-care give-medicines assess-patients rehabilitation support-eating assist-procedures'),
  draw: card('creating', 'Draw or design something new', 'designing things', 'draw colour-layout design-tools model-3d create-displays design-interfaces design-buildings animate craft engineering-design'),
  money: card('sorting', 'Keep track of money', 'working with money', 'bookkeeping invoices reconcile payroll tax prepare-accounts analyse-finances accounting-software estimate-costs assess-credit'),
  faults: card('solving', 'Find out why a machine has stopped', 'finding faults', 'find-faults replace-parts diagnostic-tools test-circuits service-machinery repair-electronics support-users'),
  lead: card('leading', 'Be in charge of a team', 'leading a team', 'lead-team manage-performance plan-rotas delegate set-targets'),
  animals: card('making', 'Feed and care for animals', 'caring for animals', 'handle-animals feed-animals animal-health animal-behaviour groom-animals raise-livestock'),
  teach: card('helping', 'Help a child to learn', 'helping children learn', 'child-development supervise-children teach-reading teach-number lead-play observe-children support-learners plan-lessons'),
  cook: card('creating', 'Create a dish for people to enjoy', 'making food', 'cook bake follow-recipes prepare-ingredients knife-skills plan-menus present-food develop-recipes'),
  stock: card('sorting', 'Sort and pack orders', 'sorting goods', 'sort-items pack-goods pick-orders receive-goods fill-shelves delivery-paperwork supply-chain'),
  code: card('solving', 'Solve a problem on a computer', 'solving computer problems', 'write-code debug databases networks secure-systems set-up-devices test-software servers-cloud clean-data'),
  sell: card('leading', 'Sell something to a customer', 'selling', 'sell advise-products find-customers plan-campaigns customer-needs'),
  plants: card('making', 'Grow plants outdoors', 'working with plants', 'grow-plants plant-health manage-soil manage-habitats identify-species prune tree-work harvest'),
  listen: card('helping', 'Listen to someone who is worried', 'supporting people', 'counsel mental-health-support crisis-support talking-therapy benefits-housing advocate engage-young-people support-bereaved reassure change-behaviour'),
  stories: card('creating', 'Make a video, a song or a story', 'making videos, songs or stories', 'tell-stories film-video edit-media write-copy take-photos record-sound perform compose edit-text'),
  records: card('sorting', 'Put records in the right order', 'organising records', 'file-records enter-data process-forms catalogue-items manage-diaries documents'),
  lab: card('solving', 'Do a science experiment', 'doing science', 'lab-techniques design-experiments analyse-samples chemistry biology physics fieldwork'),
  speak: card('leading', 'Persuade people that you are right', 'persuading people', 'persuade negotiate present-case raise-funds media-relations write-bids'),
  drive: card('making', 'Drive a van, a bus or a digger', 'driving', 'drive-safely drive-large road-rules operate-plant drive-tractors drive-forklift drive-trains'),
  sport: card('helping', 'Help people to get fit', 'helping people get fit', 'teach-exercise plan-exercise assess-fitness coach-sport lead-outdoors'),
  style: card('creating', 'Give someone a new look', 'styling people', 'style-hair cut-hair colour-hair make-up nail-care skin-treatments cut-patterns tattoo'),
  safety: card('sorting', 'Check that people follow safety rules', 'keeping people safe', 'patrol inspect-sites control-entry search-people legal-powers fire-safety monitor-cctv water-safety'),
  clues: card('solving', 'Study clues to find the truth', 'studying evidence', 'weigh-evidence investigate spot-fraud preserve-evidence research check-facts legal-research'),
  events: card('leading', 'Plan an event and welcome the guests', 'hosting people', 'organise-events welcome-people guide-visitors plan-travel serve-tables'),
};
export type ActivityId = keyof typeof ACTIVITIES;

export const ACTIVITY_IDS = Object.keys(ACTIVITIES) as ActivityId[];
