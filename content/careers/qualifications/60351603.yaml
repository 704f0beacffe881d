number: 603/5160/3
title: Pearson BTEC Level 3 Diploma in the Principles and Practice for Pharmacy Technicians
body: Pearson Education Ltd
level: "3"
sector: 1
