number: 603/4268/7
title: Pearson Edexcel Functional Skills Qualification in Mathematics Level 2
body: Pearson Education Ltd
level: "2"
sector: 14
