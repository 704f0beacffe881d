number: 601/7351/8
title: Pearson BTEC Level 3 National Extended Diploma in Music Technology
body: Pearson Education Ltd
level: "3"
sector: 9
