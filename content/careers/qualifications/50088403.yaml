number: 500/8840/3
title: VTCT Skills Level 2 NVQ Diploma in Nail Services
body: VTCT Skills
level: "2"
sector: 7
