number: 603/5959/6
title: CIPD Level 5 Associate Diploma in People Management
body: Chartered Institute of Personnel and Development
level: "5"
sector: 15
