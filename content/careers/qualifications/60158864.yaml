number: 601/5886/4
title: VTCT Skills Level 2 NVQ Diploma in Hairdressing
body: VTCT Skills
level: "2"
sector: 7
