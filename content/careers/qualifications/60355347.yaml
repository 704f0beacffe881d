number: 603/5534/7
title: Highfield Level 2 Award for CCTV Operators (Public Space Surveillance) in the Private Security Industry
body: Highfield Qualifications
level: "2"
sector: 1
