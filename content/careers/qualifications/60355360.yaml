number: 603/5536/0
title: Highfield Level 2 Award for Security Officers in the Private Security Industry
body: Highfield Qualifications
level: "2"
sector: 1
