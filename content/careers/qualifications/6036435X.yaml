number: 603/6435/X
title: NCTJ Level 5 Diploma in Journalism
body: NCTJ Training
level: "5"
sector: 9
