number: 603/7561/9
title: Cambridge OCR Level 6 Diploma in Career Guidance and Development
body: Cambridge OCR
level: "6"
sector: 13
