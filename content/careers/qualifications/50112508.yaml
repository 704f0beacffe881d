number: 501/1250/8
title: CIOL Qualifications Level 6 Diploma in Public Service Interpreting
body: CIOL Qualifications
level: "6"
sector: 12
