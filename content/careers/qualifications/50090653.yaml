number: 500/9065/3
title: VTCT Skills Level 3 Diploma in Make-Up Artistry
body: VTCT Skills
level: "3"
sector: 7
