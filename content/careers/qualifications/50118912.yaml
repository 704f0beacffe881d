number: 501/1891/2
title: Cambridge English Level 5 Certificate in Teaching English to Speakers of Other Languages (CELTA)
body: Cambridge English
level: "5"
sector: 13
