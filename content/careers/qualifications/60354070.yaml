number: 603/5407/0
title: BIIAB Level 3 Diploma for Residential Childcare
body: BIIAB
level: "3"
sector: 1
