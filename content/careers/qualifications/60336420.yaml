number: 603/3642/0
title: NCFE CACHE Level 3 Award in Preparing to Work in Home Based Childcare
body: NCFE
level: "3"
sector: 1
