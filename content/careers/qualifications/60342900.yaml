number: 603/4290/0
title: Pearson Edexcel Functional Skills Qualification in English at Level 2
body: Pearson Education Ltd
level: "2"
sector: 14
