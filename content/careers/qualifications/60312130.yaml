number: 603/1213/0
title: Pearson BTEC Level 3 National Diploma in Countryside Management
body: Pearson Education Ltd
level: "3"
sector: 3
