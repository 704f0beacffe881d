number: 603/3043/0
title: Pearson BTEC Level 3 National Extended Diploma in Animal Management
body: Pearson Education Ltd
level: "3"
sector: 3
