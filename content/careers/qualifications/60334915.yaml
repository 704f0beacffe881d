number: 603/3491/5
title: NCFE Active IQ Level 3 Diploma in Personal Training
body: NCFE
level: "3"
sector: 8
