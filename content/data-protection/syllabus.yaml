title: Our own outcomes, based on the UK GDPR and National Cyber Security Centre advice
statements:
  - number: '1.1'
    says: Recognise personal and special category data (Articles 4 and 9).
    taughtIn: [personal-data]
    assessedBy: [personal-data.s1, personal-data.s3]
  - number: '1.2'
    says: Know who is responsible, and that misusing data can be a crime.
    taughtIn: [personal-data]
    assessedBy: [personal-data.s2, personal-data.s4, front-desk]
  - number: '1.3'
    says: Apply the principles (Article 5).
    taughtIn: [principles]
    assessedBy: [principles.s1, principles.s4, front-desk]
  - number: '1.4'
    says: Know the lawful bases, and what makes consent valid (Articles 6 and 7).
    taughtIn: [principles]
    assessedBy: [principles.s2, principles.s3]
  - number: '1.5'
    says: Recognise people's requests (Articles 12 to 22D) and complaints.
    taughtIn: [rights]
    assessedBy: [rights.s3, rights.s5, front-desk]
  - number: '2.1'
    says: Store, share and destroy data securely (Article 32).
    taughtIn: [handling]
    assessedBy: [handling.s1, handling.s4, friday-afternoon]
  - number: '2.2'
    says: Protect accounts and devices.
    taughtIn: [passwords]
    assessedBy: [passwords.s1, passwords.s4, security-check]
  - number: '2.3'
    says: Recognise and report phishing.
    taughtIn: [phishing]
    assessedBy: [phishing.s1, phishing.s3, friday-afternoon]
  - number: '2.4'
    says: Recognise and report a breach (Articles 33 and 34).
    taughtIn: [breaches]
    assessedBy: [breaches.s2, breaches.s4, friday-afternoon]
