number: 601/5511/5
title: VTCT Skills Level 2 Certificate in Computerised Payroll for Business (RQF)
body: VTCT Skills
level: "2"
sector: 15
