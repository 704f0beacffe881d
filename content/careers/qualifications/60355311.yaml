number: 603/5531/1
title: Highfield Level 2 Award for Door Supervisors in the Private Security Industry
body: Highfield Qualifications
level: "2"
sector: 1
