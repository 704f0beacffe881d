number: 603/4289/4
title: Pearson Edexcel Functional Skills Qualification in English at Level 1
body: Pearson Education Ltd
level: "1"
sector: 14
