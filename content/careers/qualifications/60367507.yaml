number: 603/6750/7
title: King's Trust Level 3 Diploma in Youth Work Practice
body: King's Trust
level: "3"
sector: 13
