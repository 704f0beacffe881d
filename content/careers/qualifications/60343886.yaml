number: 603/4388/6
title: NCFE Active IQ Level 3 Diploma in Gym Instructing and Personal Training
body: NCFE
level: "3"
sector: 8
