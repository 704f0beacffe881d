number: 500/7825/2
title: GQA Level 2 Diploma In Fenestration Installation
body: GQA Qualifications Limited
level: "2"
sector: 5
