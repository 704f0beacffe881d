number: 603/3723/0
title: NCFE CACHE Level 2 Diploma for the Early Years Practitioner
body: NCFE
level: "2"
sector: 1
