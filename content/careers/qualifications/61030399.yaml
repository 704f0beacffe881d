number: 610/3039/9
title: Ascentis Level 3 Certificate in Community Interpreting
body: Ascentis
level: "3"
sector: 12
