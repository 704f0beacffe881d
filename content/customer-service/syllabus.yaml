title: Customer service practitioner apprenticeship standard (ST0072), knowledge in its published order
statements:
  - number: '1'
    says: Know who your customers are.
    taughtIn: [customers]
    assessedBy: [customers.q2, customers.s3]
  - number: '2'
    says: Tell internal customers from external ones.
    taughtIn: [customers]
    assessedBy: [customers.q1, customers.s1]
  - number: '3'
    says: Adapt to different needs and priorities, and manage expectations.
    taughtIn: [customers, access, advice, complaints]
    assessedBy: [customers.s5, access.s1, access.q6, advice.s5, complaints.q6, phone-shop]
  - number: '4'
    says: Know an organisation's purpose and its brand promise.
    taughtIn: [promise]
    assessedBy: [promise.q1, promise.s3]
  - number: '5'
    says: Link core values to the way that customers are served.
    taughtIn: [promise]
    assessedBy: [promise.q4, promise.s2]
  - number: '6'
    says: Follow policies, including those on complaints and digital media.
    taughtIn: [promise, complaints, channels]
    assessedBy: [promise.q6, complaints.q1, channels.s5, reply-to-a-complaint]
  - number: '7'
    says: Know the laws that affect customer service.
    taughtIn: [consumer-rights, access, data-protection/personal-data]
    assessedBy: [consumer-rights.s1, access.s2, data-protection/personal-data.s1]
  - number: '8'
    says: Apply those laws in your own work.
    taughtIn: [consumer-rights, data-protection/handling]
    assessedBy: [consumer-rights.s6, returns-desk, help-desk]
  - number: '9'
    says: Use systems and equipment to help customers.
    taughtIn: [measuring, channels]
    assessedBy: [measuring.q1, measuring.s3, channels.s1]
  - number: '10'
    says: Know the tools that measure service.
    taughtIn: [measuring]
    assessedBy: [measuring.q5, measuring.s5, watch-a-service]
  - number: '11'
    says: Know your role, and how your actions affect others.
    taughtIn: [promise, customers]
    assessedBy: [promise.q8, promise.s6, first-saturday]
  - number: '12'
    says: Understand the targets that you work to.
    taughtIn: [measuring, promise]
    assessedBy: [measuring.s6, promise.q5]
  - number: '13'
    says: Establish the facts before you respond.
    taughtIn: [conversation]
    assessedBy: [conversation.q6, conversation.s6]
  - number: '14'
    says: Build trust, and know why it matters.
    taughtIn: [advice, conversation]
    assessedBy: [advice.q7, advice.s6]
  - number: '15'
    says: Know your products, and keep up to date.
    taughtIn: [advice]
    assessedBy: [advice.z2, advice.s3, product-card]
