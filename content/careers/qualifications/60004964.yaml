number: 600/0496/4
title: CII Level 3 Certificate in Insurance
body: Chartered Insurance Institute
level: "3"
sector: 15
