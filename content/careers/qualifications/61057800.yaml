number: 610/5780/0
title: T Level Technical Qualification in Building Services Engineering for Construction (Level 3) (delivered by WJEC Eduqas)
body: WJEC-CBAC
level: "3"
sector: 5
