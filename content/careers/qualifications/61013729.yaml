number: 610/1372/9
title: Highfield Level 3 Diploma in Adult Care (RQF) (England)
body: Highfield Qualifications
level: "3"
sector: 1
