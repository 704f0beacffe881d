/** `asked` is a pattern of whole words in lower case. The first entry that fits is used. */
export const OUTSIDE_REGISTER = [
  {
    asked: 'driving theory|theory test|hazard perception|highway code',
    name: 'The driving theory test',
    advice: 'The DVSA runs it in Great Britain. You need a provisional licence before you book.',
    link: { label: 'Book on GOV.UK', url: 'https://www.gov.uk/book-theory-test' },
  },
  {
    asked: '(hgv|lgv|pcv|lorry|bus)( driving)? (licen[cs]e|test)|driver cpc',
    name: 'A lorry or bus licence',
    advice:
      'You need a full car licence, a medical and the DVSA’s tests. Some employers pay for the training.',
    link: { label: 'See the steps on GOV.UK', url: 'https://www.gov.uk/become-lorry-bus-driver' },
  },
  {
    asked: '(motorcycle|motorbike|moped) (cbt|licen[cs]e|test)|compulsory basic training',
    name: 'A motorcycle licence',
    advice: 'Most riders start with compulsory basic training at an approved school.',
    link: { label: 'See the steps on GOV.UK', url: 'https://www.gov.uk/motorcycle-cbt' },
  },
  {
    asked: 'driving (test|lessons?)|driv(ing|ers) licen[cs]e(?! check)|learn(ing)? to drive',
    name: 'A driving licence',
    advice: 'Get a provisional licence first. Then pass the theory test and the driving test.',
    link: { label: 'See the steps on GOV.UK', url: 'https://www.gov.uk/learn-to-drive-a-car' },
  },
  {
    asked: 'prince ?2',
    name: 'PRINCE2',
    advice:
      'It is a project management certificate. PeopleCert sets the exams, and you or your employer pay.',
    link: { label: 'Go to PeopleCert', url: 'https://www.peoplecert.org' },
  },
  {
    asked: 'itil',
    name: 'ITIL',
    advice: 'It is a certificate in managing IT services. PeopleCert sets the exams.',
    link: { label: 'Go to PeopleCert', url: 'https://www.peoplecert.org' },
  },
  {
    asked: 'pmp|capm',
    name: 'A PMP or CAPM certificate',
    advice: 'The Project Management Institute sets these exams. PMP needs experience of leading projects.',
    link: { label: 'Go to the Project Management Institute', url: 'https://www.pmi.org' },
  },
  {
    asked: 'comp ?tia|(a|network|security)\\+',
    name: 'A CompTIA certificate',
    advice: 'CompTIA sets its own IT exams, such as A+. You can study alone and book a test.',
    link: { label: 'Go to CompTIA', url: 'https://www.comptia.org' },
  },
  {
    asked: 'ccna|ccnp|cisco',
    name: 'A Cisco certificate',
    advice: 'Cisco sets its own networking exams, such as CCNA. Its Networking Academy has courses.',
    link: { label: 'Go to Cisco Networking Academy', url: 'https://www.netacad.com' },
  },
  {
    asked: 'aws (cert\\w*|cloud practitioner|solutions architect)',
    name: 'An AWS certificate',
    advice: 'Amazon Web Services sets its own cloud exams.',
    link: { label: 'Go to AWS Certification', url: 'https://aws.amazon.com/certification/' },
  },
  {
    asked: 'azure|az ?900|microsoft (cert\\w*|office specialist)',
    name: 'A Microsoft certificate',
    advice: 'Microsoft sets its own exams. Its online lessons are free, but the exams are not.',
    link: { label: 'Go to Microsoft Learn', url: 'https://learn.microsoft.com/credentials/' },
  },
  {
    asked: 'acca',
    name: 'The full ACCA qualification',
    advice:
      'Only ACCA’s first certificates and diplomas are listed here. Register with ACCA for its professional exams.',
    link: { label: 'Go to ACCA', url: 'https://www.accaglobal.com' },
  },
  {
    asked: 'cima|cgma',
    name: 'The CIMA qualification',
    advice: 'It is for management accountants. Register with CIMA, or take it in an apprenticeship.',
    link: { label: 'Go to CIMA', url: 'https://www.aicpa-cima.com' },
  },
  {
    asked: 'aca|icaew',
    name: 'The ACA',
    advice:
      'It is for chartered accountants. You take ICAEW’s exams while you train with an approved employer.',
    link: { label: 'Go to ICAEW', url: 'https://www.icaew.com' },
  },
  {
    asked: 'cfa (charter|exam)|chartered financial analyst',
    name: 'The CFA charter',
    advice: 'It is for investment work. It needs three exams and work experience.',
    link: { label: 'Go to CFA Institute', url: 'https://www.cfainstitute.org' },
  },
  {
    asked: 'sqe ?[12]?|solicitors qualifying exam\\w*',
    name: 'The Solicitors Qualifying Examination',
    advice: 'To qualify, you also need a degree or its equal, and two years of legal work.',
    link: { label: 'Go to the SQE site', url: 'https://sqe.sra.org.uk' },
  },
  {
    asked: 'pgce|qts|qualified teacher status',
    name: 'A PGCE or qualified teacher status',
    advice: 'Universities and schools run teacher training. You need a degree, or you earn one as you train.',
    link: { label: 'Go to Get Into Teaching', url: 'https://getintoteaching.education.gov.uk' },
  },
  {
    asked: 'highers|(scottish|advanced) higher|nat(ional)? ?[45]s?|svqs?|sqa',
    name: 'A Scottish Higher, National or SVQ',
    advice: 'Scotland has its own qualifications and its own regulator. Ask a Scottish school or college.',
    link: { label: 'Go to My World of Work', url: 'https://www.myworldofwork.co.uk' },
  },
  {
    asked: 'masters degree|masters in|^masters$|msc|mba|phd|doctorate',
    name: 'A master’s degree or doctorate',
    advice: 'Universities award these. You usually need a first degree, and you apply to the university.',
    link: { label: 'Read about them on UCAS', url: 'https://www.ucas.com/postgraduate' },
  },
  {
    asked: 'degree apprenticeships?',
    name: 'A degree apprenticeship',
    advice: 'It is a paid job with a degree, and you pay no fees. You apply to an employer.',
    link: { label: 'Find an apprenticeship on GOV.UK', url: 'https://www.gov.uk/apply-apprenticeship' },
  },
  {
    asked: 'degrees?|bachelors?|bsc|ba hons|beng|llb|undergraduate',
    name: 'A degree',
    advice: 'Universities award degrees. A levels, a T Level, a BTEC or an Access course can lead to one.',
    link: { label: 'Search for degrees on UCAS', url: 'https://www.ucas.com' },
  },
  {
    asked: 'access (course|diploma|to (he|higher education|nursing|midwifery))',
    name: 'An Access to HE Diploma',
    advice:
      'The Quality Assurance Agency regulates these, so some are missing here. They prepare adults for university.',
    link: { label: 'Find an Access course', url: 'https://www.accesstohe.ac.uk' },
  },
  {
    asked: 'cscs|citb test',
    name: 'A CSCS card',
    advice:
      'Most building sites ask for one. You need a qualification for your work, and a health and safety test.',
    link: { label: 'Go to CSCS', url: 'https://www.cscs.uk.com' },
  },
  {
    asked: 'sia (licen[cs]e|badge|card)',
    name: 'An SIA licence',
    advice:
      'First pass a course for your role, such as door supervision. Then apply to the Security Industry Authority.',
    link: { label: 'Apply on GOV.UK', url: 'https://www.gov.uk/guidance/apply-for-an-sia-licence' },
  },
  {
    asked: 'dbs|crb',
    name: 'A DBS check',
    advice: 'It is a check of your criminal record, with no exam. An employer usually arranges it.',
    link: {
      label: 'Read about it on GOV.UK',
      url: 'https://www.gov.uk/government/organisations/disclosure-and-barring-service',
    },
  },
  {
    asked: '^(the )?care certificate',
    name: 'The Care Certificate',
    advice: 'It is a set of standards for new care workers. Your employer assesses you at work.',
    link: { label: 'Go to Skills for Care', url: 'https://www.skillsforcare.org.uk' },
  },
  {
    asked: 'iosh (managing|working) safely|^managing safely',
    name: 'An IOSH Managing Safely or Working Safely certificate',
    advice: 'These are short courses, taught by trainers that IOSH approves.',
    link: { label: 'Go to IOSH', url: 'https://iosh.com' },
  },
  {
    asked: 'life in the uk|citizenship test',
    name: 'The Life in the UK Test',
    advice: 'You may need it for British citizenship or settlement. Book only on the official site.',
    link: { label: 'Book on GOV.UK', url: 'https://www.gov.uk/life-in-the-uk-test' },
  },
  {
    asked: 'gas safe',
    name: 'Gas Safe registration',
    advice:
      'The law requires it for gas work. You need training, experience and gas safety assessments first.',
    link: { label: 'Go to the Gas Safe Register', url: 'https://www.gassaferegister.co.uk' },
  },
  {
    asked: 'toefl',
    name: 'TOEFL',
    advice: 'It is a test of English for study. Check that your university accepts it before you book.',
    link: { label: 'Go to TOEFL', url: 'https://www.ets.org/toefl' },
  },
  {
    asked: 'ucat',
    name: 'The UCAT',
    advice: 'Most UK medical and dental schools ask for this test. You take it before you apply.',
    link: { label: 'Go to UCAT', url: 'https://www.ucat.ac.uk' },
  },
];
