// Made-up jobs, skills and lessons in the publishers' formats.

const THATCHING = [
  'Lay thatch in even courses, including at the eaves and valleys.',
  'Grade water reed by length.',
  'Twist hazel spars.',
  'Cut a block ridge.',
  'Fix wire netting over a roof.',
  'Strip old coats of straw.',
  'Dress the surface with a leggett.',
  'Store bundles under cover.',
  'Weave a straw finial.',
];

const thatcher = {
  referenceNumber: 'ST9001',
  title: 'Thatcher',
  status: 'Approved for delivery',
  version: '1.10',
  level: 2,
  ssa1: '5 Construction, Planning and the Built Environment',
  overviewOfRole: 'Covering roofs with reed and straw.',
  lastUpdated: '2026-05-27T00:00:00 +00:00',
  typicalDuration: 24,
  keywords: null,
  typicalJobTitles: [
    'Reed layer',
    'People in this job may be known by many different names in different places',
  ],
  skills: THATCHING.map((detail, place) => ({ skillId: `s${place}`, detail })),
  duties: [
    {
      dutyDetail: 'Cover a roof.',
      isThisACoreDuty: 1,
      mappedSkills: ['s0', 's1', 's2', 's3', 's4', 's5', 's6', 's7'],
    },
    { dutyDetail: 'Make ornaments.', isThisACoreDuty: 0, mappedSkills: ['s8'] },
  ],
};

export const STANDARDS = [
  { ...thatcher, version: '1.9', title: 'Old thatcher' },
  thatcher,
  { ...thatcher, referenceNumber: 'ST9002', status: 'Retired' },
];

const BEEKEEPING = ['inspect hives', 'extract honey', 'catch swarms', 'rear queens', 'sell wax'];
const concept = (uri: string, preferredLabel: string, altLabels = '') => ({
  conceptUri: `http://example.test/${uri}`,
  preferredLabel,
  altLabels,
  description: `About ${preferredLabel}.`,
});
const occupation = (uri: string, title: string, otherTitles = '') => ({
  ...concept(uri, title, otherTitles),
  iscoGroup: '6123',
  modifiedDate: '2021-07-05T13:58:41Z',
});
const needs = (job: string, place: number, relationType = 'essential') => ({
  occupationUri: `http://example.test/${job}`,
  relationType,
  skillUri: `http://example.test/skill${place}`,
});

export const ESCO_TABLES = {
  'esco/occupations_en.csv': [
    occupation('keeper', 'beekeeper', 'apiarist\nhive hand'),
    occupation('packer', 'honey packer'),
  ],
  'esco/skills_en.csv': BEEKEEPING.map((name, place) => ({
    ...concept(`skill${place}`, name),
    skillType: 'skill/competence',
  })),
  'esco/skillGroups_en.csv': [concept('root', 'skills'), concept('tending', 'tending animals')],
  'esco/broaderRelationsSkillPillar.csv': [
    { conceptUri: 'http://example.test/tending', broaderUri: 'http://example.test/root' },
    ...BEEKEEPING.map((_, place) => ({
      conceptUri: `http://example.test/skill${place}`,
      broaderUri: 'http://example.test/tending',
    })),
  ],
  'esco/occupationSkillRelations.csv': [
    ...[0, 1, 2, 3].map((place) => needs('keeper', place)),
    needs('keeper', 4, 'optional'),
    needs('packer', 1),
    needs('packer', 4),
  ],
};

const indexed = (title: string, subGroup = '5119/01', subGroupTitle = 'Beekeepers') => ({
  SOC_2020: '5119',
  SOC_2020_ext: subGroup,
  INDEXOCC: title,
  ADD: '',
  IND: '',
  'ISCO-08 code based on SOC2020': '6123',
  SOC2020_ext_SUG_title: subGroupTitle,
  'INDEXOCC_-_natural_word_order': title,
});

export const ONS_TABLES = {
  'ons-soc2020/coding-index.csv': [
    indexed('Beekeeper'),
    indexed('Bee farmer'),
    indexed('A'),
    indexed('Hive hand', '5119/02', 'Hive hands'),
  ],
  'ons-soc2020/descriptions.csv': [
    {
      'SOC 2020 Unit Group': '5119',
      'SOC\n2020 \nGroup Title': 'Insect farmers',
      'Group  Description': 'Job holders in this unit group keep insects.',
      'Typical Entry Routes And Associated Qualifications': 'Most learn on the job.',
      Tasks: '~feeds colonies in winter\n\n~moves boxes to orchards',
      'Related Job Titles': '<blank>',
    },
  ],
};

const unit = (name: string) => `
  :${name} :label "${name}" ; :hasLessonInclusion [ :sequencePosition 1 ; :includesLesson :lesson-${name} ] .
  :lesson-${name} :label "Meeting ${name}" ;
    :hasKeyLearningPoint [ :label "An allele is a version of a gene." ] ;
    :hasKeyword [ :name "allele" ; :description "a version of a gene" ], [ :name "dominant" ; :description "a musical note" ] ;
    :hasMisconception [ :statement "Genes are cells." ; :correction "Genes are inside cells." ] .`;

const programme = (board: string, tier: string, year: number, units: string[]) => `
  :${board}-${tier}-${year} a :Programme ;
    :hasExamBoard :examboard-${board} ; :hasTier :tier-${tier} ; :coversYearGroup :year-group-${year} ;
    :hasUnitVariantInclusion ${units
      .map((name, place) => `[ :sequencePosition ${place + 9} ; :includesUnitVariant :${name} ]`)
      .reverse()
      .join()} .`;

export const CURRICULUM = [
  '@prefix : <http://example.test/> .',
  ...['Cells', 'Genes', 'Hormones', 'Plants'].map(unit),
  programme('aqa', 'foundation', 11, ['Plants']),
  programme('aqa', 'foundation', 10, ['Cells', 'Genes']),
  programme('aqa', 'higher', 10, ['Cells', 'Genes', 'Hormones']),
  programme('ocr', 'foundation', 10, ['Plants', 'Cells']),
  programme('ocr', 'higher', 10, ['Plants', 'Hormones']),
].join('\n');
