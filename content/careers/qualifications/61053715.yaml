number: 610/5371/5
title: Highfield Level 3 NVQ Diploma in Construction Contracting Operations (Estimating) (RQF)
body: Highfield Qualifications
level: "3"
sector: 5
