number: 603/4267/5
title: Pearson Edexcel Functional Skills Qualification in Mathematics at Level 1
body: Pearson Education Ltd
level: "1"
sector: 14
