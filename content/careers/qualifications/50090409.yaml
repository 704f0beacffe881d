number: 500/9040/9
title: VTCT Skills Level 2 Diploma in Barbering
body: VTCT Skills
level: "2"
sector: 7
