number: 610/0643/9
title: NCFE CACHE Level 2 Diploma in Playwork
body: NCFE
level: "2"
sector: 1
