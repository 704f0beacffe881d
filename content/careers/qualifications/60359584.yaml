number: 603/5958/4
title: CIPD Level 3 Foundation Certificate in People Practice
body: Chartered Institute of Personnel and Development
level: "3"
sector: 15
