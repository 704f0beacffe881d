number: 603/2676/1
title: Pearson BTEC Level 3 National Extended Diploma in Agriculture
body: Pearson Education Ltd
level: "3"
sector: 3
